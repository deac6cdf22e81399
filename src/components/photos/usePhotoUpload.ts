import { useEffect, useEffectEvent, useState } from 'react';
import { uploadPhoto } from '@/api/uploads';
import type { LocalPhoto } from '@/device/photos';
import { choosePhotos } from './choosePhotos';

export interface Sending {
  /** 0 to 1 while a photo is on its way, and otherwise null. */
  progress: number | null;
  /** Why it stopped, as a sentence. */
  failure?: string;
  retry(): void;
}

interface Outcome {
  of: string;
  progress: number;
  failure?: string;
}

/** Uploads `photo` for as long as it is given. Taking it away, or unmounting, stops the upload. */
export function useSending(
  photo: LocalPhoto | undefined,
  onUploaded: (url: string) => void,
): Sending {
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();
  const attempt = photo && `${tries} ${photo.uri}`;
  const finish = useEffectEvent(onUploaded);
  const send = useEffectEvent((of: string, signal: AbortSignal) => {
    if (!photo) return;
    uploadPhoto(photo, (progress) => setOutcome({ of, progress }), signal).then(
      ({ url }) => signal.aborted || finish(url),
      ({ message }: Error) => signal.aborted || setOutcome({ of, progress: 0, failure: message }),
    );
  });
  useEffect(() => {
    const stop = new AbortController();
    if (attempt) send(attempt, stop.signal);
    return () => stop.abort();
  }, [attempt]);

  const { progress = 0, failure } = outcome?.of === attempt && outcome ? outcome : {};
  return {
    progress: attempt && !failure ? progress : null,
    failure,
    retry: () => setTries(tries + 1),
  };
}

/** For a single photo, such as the card's: `choose` opens the picker, and `onUploaded` gets the URL. */
export function usePhotoUpload(onUploaded: (url: string) => void): Sending & { choose(): void } {
  const [photo, setPhoto] = useState<LocalPhoto>();
  const sending = useSending(photo, (url) => {
    setPhoto(undefined);
    onUploaded(url);
  });
  const choose = (): void => void choosePhotos(1).then(([picked]) => picked && setPhoto(picked));
  return { ...sending, choose };
}
