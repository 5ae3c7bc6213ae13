import { createElement } from 'react';
import type { ViewerServices } from '../../services/viewer';
import { deferService } from '../deferService';

export function createViewerServices(): ViewerServices {
  return {
    documents: deferService(() => require('./documents').documents),
    DocumentView: props =>
      createElement(require('./DocumentView').DocumentView as ViewerServices['DocumentView'], props),
  };
}
