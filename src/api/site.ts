import { useQuery } from '@tanstack/react-query';
import type { SiteInfo } from '@core/siteInfo';
import { HOUR } from '@core/time';
import { serverUrl } from '@/device/serverAddress';
import { shareLink } from '@/device/shareLink';
import { commonStrings } from '@/i18n/common';
import { wordsOf } from '@/i18n/strings';
import { api } from './client';
import { showToast } from './toasts';

export function useSiteInfo(): SiteInfo | undefined {
  return useQuery({
    queryKey: ['site'],
    queryFn: () => api.get<SiteInfo>('/site'),
    staleTime: HOUR,
  }).data;
}

/** Shares a page of the site, such as `/game/ID`. */
export function useSharePage(): (title: string, path: string) => void {
  const base = useSiteInfo()?.publicUrl ?? serverUrl;
  return (title, path) => {
    shareLink(title, base + path).then(
      (outcome) => outcome === 'copied' && showToast(wordsOf(commonStrings).linkCopied),
      (error: Error) => showToast(error.message, 'bad'),
    );
  };
}
