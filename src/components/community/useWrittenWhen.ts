import type { Post } from '@core/posts/types';
import { useFormats } from '@/i18n/formats';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';

/** "2 h ago · Edited", for a post or a comment. */
export function useWrittenWhen({ createdAt, edited }: Pick<Post, 'createdAt' | 'edited'>): string {
  const words = useWords(postStrings);
  const ago = useFormats().ago(createdAt);
  return edited ? `${ago} · ${words.edited}` : ago;
}
