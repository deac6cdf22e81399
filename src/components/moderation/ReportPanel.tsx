import { router } from 'expo-router';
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
import { Tag } from '../Tag';
import { Text } from '../Text';
import { ReportActions } from './ReportActions';

export function ReportPanel({ report }: { report: Report }): ReactElement {
  const words = useWords(moderationStrings);
  const { title, body, path } = report.content;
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
        {path && report.state !== 'actioned' ? (
          <TextLink label={words.view} onPress={() => router.push(path)} />
        ) : null}
      </Column>
      <ReportActions report={report} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: STROKE, borderColor: colors.edge, paddingLeft: gap.md },
});
