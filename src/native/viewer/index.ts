import { createElement } from 'react';
import type { DocumentService, ViewerServices } from '../../services/viewer';
import { deferService } from '../deferService';

export function createViewerServices(): ViewerServices {
  return {
    documents: deferService(() => require('./documents').documents as DocumentService),
    DocumentView: props =>
      createElement(require('./DocumentView').DocumentView as ViewerServices['DocumentView'], props),
  };
}
