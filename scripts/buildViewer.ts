import { buildViewerAssets, VIEWER_OUTPUT_DIRECTORY } from './viewerAssets';

void buildViewerAssets().then(() => console.log(`The viewer page is in ${VIEWER_OUTPUT_DIRECTORY}`));
