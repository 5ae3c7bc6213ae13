import { createLoggerService } from './logger';

function captureEntry(error) {
  const writeLog = jest.fn();
  createLoggerService(writeLog).logError('saveNote', error);
  return writeLog.mock.calls[0][0];
}

test('logs the operation, the error name and the stack frames', () => {
  expect(captureEntry(new RangeError('confidential'))).toMatch(/^saveNote failed: RangeError\n\s+at .*logger\.test/);
});

test.each([new Error('confidential\n    at confidential clinic (5:30)'), 'confidential', { message: 'confidential' }])(
  'omits the text of %p',
  error => {
    expect(captureEntry(error)).not.toContain('confidential');
  },
);
