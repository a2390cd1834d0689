import type { Rows } from '../../support/account';
import type { Screen } from '../screen';

const getCommandPath = (transcriptPrefix: string) => (rows: Rows) => {
  const { id } = rows.voiceCommand.find(({ transcript }) =>
    transcript.startsWith(transcriptPrefix),
  );
  return `/voice?id=${id}`;
};

export default [
  { name: 'voice', path: '/voice' },
  {
    name: 'voice-recording',
    path: '/voice',
    roles: ['manager'],
    async steps({ page, words }) {
      await page.getByRole('button', { name: words.voice.record.hold }).click();
      await page.getByRole('timer').waitFor();
    },
  },
  { name: 'voice-proposal', path: getCommandPath('Create task oil'), roles: ['manager'] },
  { name: 'voice-choice', path: getCommandPath('I need to swap my shift'), roles: ['employee'] },
  { name: 'voice-refused', path: getCommandPath('Delete group kitchen') },
] satisfies Screen[];
