/** Props of the card body `screenText`. */
export type ScreenTextProps = {
  appId: string;
  appLabel: string;
  text: string;
  expiresAt: number;
};
