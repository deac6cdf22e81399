import type { ReactElement } from 'react';
import { builderStrings } from '@/i18n/builder';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { FieldFrame } from '../../forms/Field';
import { Row } from '../../Layout';
import type { Sending } from '../../photos/usePhotoUpload';

interface PhotoChoiceProps {
  hasPhoto: boolean;
  /** Held by the screen, so that it goes on while another part of the card is open. */
  upload: Sending & { choose(): void };
  error?: string;
  onRemove(): void;
}

export function PhotoChoice({ hasPhoto, upload, error, onRemove }: PhotoChoiceProps): ReactElement {
  const [words, common] = [useWords(builderStrings), useWords(commonStrings)];
  const { progress, failure } = upload;
  const pick = hasPhoto ? words.changePhoto : words.addPhoto;
  return (
    <FieldFrame
      label={words.photo}
      hint={hasPhoto ? words.photoShown : words.photoHint}
      error={failure ?? error}
    >
      <Row wrap>
        <Button
          small
          writes
          ink="blue"
          icon="camera"
          label={progress === null ? pick : words.uploading(Math.round(progress * 100))}
          onPress={upload.choose}
        />
        {failure ? (
          <Button small writes ink="orange" label={common.retry} onPress={upload.retry} />
        ) : null}
        {hasPhoto && <Button small ink="coral" label={words.removePhoto} onPress={onRemove} />}
      </Row>
    </FieldFrame>
  );
}
