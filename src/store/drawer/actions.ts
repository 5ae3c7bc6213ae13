import { createAction } from '@reduxjs/toolkit';

/** Opens the drawer with the keyboard in its search field. */
export const drawerSearchRequested = createAction('drawer/drawerSearchRequested');
