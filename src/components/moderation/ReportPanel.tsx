import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Report } from '@core/moderation/types';
import { useFormats } from '@/i18n/formats';
import { moderationStrings } from '@/i18n/moderation';
import { targetNames } from '@/i18n/report';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap } from '@/theme';
import { TextLink } from '../account/TextLink';
import { AuthorChip } from '../card/PlayerLine';
import { Column, Panel, Row } from '../Layout';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { ReportActions } from './ReportActions';

export function ReportPanel({ report }: { report: Report }): ReactElement {
  const words = useWords(moderationStrings);
  const { title, body, images, path } = report.content;
  return (
    <Panel spacing="md" role="article">
      <Row wrap>
        <Tag text={useWords(targetNames)[report.targetType]} ink="gold" />
        {report.strikes > 0 && <Tag text={words.strikes(report.strikes)} ink="orange" />}
        {report.ownerSuspended && <Tag text={words.suspended} ink="coral" />}
        <Text variant="caption" color="muted">
          {useFormats().ago(report.createdAt)}
        </Text>
      </Row>
      <Column spacing="none">
        <Text variant="label" color="muted">
          {words.reason}
        </Text>
        <Text color={report.reason ? 'text' : 'muted'}>{report.reason || words.reasonErased}</Text>
      </Column>
      <Column spacing="xs" style={styles.quote}>
        {report.owner ? (
          <AuthorChip player={report.owner} />
        ) : (
          <Text color="muted">{words.noCard}</Text>
        )}
        {title ? <Text variant="strong">{title}</Text> : null}
        {body ? <Text selectable>{body}</Text> : null}
        {images.length > 0 && <ReportedPhotos urls={images} />}
        {path && report.state !== 'actioned' ? (
          <TextLink label={words.view} onPress={() => router.push(path)} />
        ) : null}
      </Column>
      <ReportActions report={report} />
    </Panel>
  );
}

function ReportedPhotos({ urls }: { urls: string[] }): ReactElement {
  const words = useWords(moderationStrings);
  const [viewing, setViewing] = useState<number | null>(null);
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Tappable key={url} label={words.photo(index + 1)} onPress={() => setViewing(index)}>
          <Photo thumbnail url={url} style={styles.photo} />
        </Tappable>
      ))}
      {viewing !== null && (
        <PhotoViewer urls={urls} start={viewing} onClose={() => setViewing(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 88, height: 88 },
  quote: { borderLeftWidth: STROKE, borderColor: colors.edge, paddingLeft: gap.md },
});
