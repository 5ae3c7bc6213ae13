export const report = {
  title: 'Report this answer',
  reasons: {
    offensive: 'Offensive or hateful',
    harmful: 'Dangerous or harmful',
    inaccurate: 'False or misleading',
    other: 'Something else',
  },
  privacyNote:
    'The text of this answer is sent to us for review. Your question and your account aren’t stored with it.',
  submit: 'Send report',
  sent: 'Thanks. Your report was sent.',
};
