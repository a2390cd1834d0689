import type { Transaction } from '../../changes/transaction';
import type { Member } from '../../entities/member';
import type { VoiceCommand } from '../../entities/voiceCommand';
import { splitWords } from '../../text/words';

/** Finds every member's stored voice commands that contain `member`'s id or a word of their name. */
export function findCommandsMentioning(tx: Transaction, member: Member): VoiceCommand[] {
  const nameWords = new Set(splitWords(member.displayName));
  const mentionsMember = ({ transcript, actions }: VoiceCommand): boolean =>
    JSON.stringify(actions).includes(member.id) ||
    splitWords(transcript).some((word) => nameWords.has(word));

  return tx
    .list('members', tx.workspaceId)
    .flatMap(({ id }) => tx.list('memberVoiceCommands', id))
    .filter(mentionsMember);
}
