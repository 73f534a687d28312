import { type ComponentProps, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { ChangeGroups } from '@/components/tool/ChangeGroups';
import { type AuditDetail, hasUpgradeSideEffects } from '@/domain/audit';
import type { AuditLogEntry } from '@/domain/auditLog';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { ACTION_ICONS } from '@/screens/audit/actionIcons';
import {
  type EntryStatus,
  formatEntryTitle,
  formatFailureReason,
  formatLinkNote,
  formatTransferFailure,
  getEntryStatus,
} from '@/screens/audit/auditEntryText';
import { useDescribeAuditChanges } from '@/screens/audit/useDescribeAuditChanges';
import { GAP, SCREEN_MARGIN } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

const STATUS_TAGS: Record<EntryStatus, Omit<ComponentProps<typeof Tag>, 'label'>> = {
  ok: { tone: 'ok', icon: 'check-bold' },
  failed: { tone: 'nok', icon: 'close-thick' },
  notConfirmed: { tone: 'warning', icon: 'help-circle-outline' },
};

interface AuditEntryRowProps {
  entry: AuditLogEntry;
  isExpanded: boolean;
  onChangeExpanded(entryId: string, isExpanded: boolean): void;
}

/** One entry. A tap shows or hides its old and new values. */
export const AuditEntryRow = memo(function AuditEntryRow({
  entry,
  isExpanded,
  onChangeExpanded,
}: AuditEntryRowProps): ReactElement {
  const { t } = useTranslation(['audit', 'failures']);
  const formatters = useFormatters();
  const status = getEntryStatus(entry);
  const isNarrowLayout = useIsNarrowLayout();
  // A wide tag in the trailing column would leave the title too little room.
  const isTagTrailing = status === 'ok' || (status === 'failed' && !isNarrowLayout);
  const statusTag = <Tag label={t(`statuses.${status}`)} {...STATUS_TAGS[status]} />;
  const linkNote = formatLinkNote(t, formatters, entry);
  const reason = formatFailureReason(t, entry);
  const time = formatters.formatTime(entry.at);
  const transferFailure = formatTransferFailure(t, formatters, entry);
  // A collapsed row has no room for the tool and the technician beside a transfer failure.
  const facts =
    transferFailure !== null && !isExpanded
      ? [time, transferFailure]
      : [time, entry.toolSerial, entry.technicianName, transferFailure];

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        leading={<IconTile {...ACTION_ICONS[entry.action]} />}
        title={formatEntryTitle(t, formatters, entry)}
        subtitle={facts.filter(Boolean).join(' · ')}
        titleAccessory={!isTagTrailing && statusTag}
        trailing={isTagTrailing && statusTag}
        onPress={() => onChangeExpanded(entry.id, !isExpanded)}
      />
      {reason !== null && <Note icon="alert-circle-outline" tone="nok" text={reason} />}
      {linkNote !== null && (
        <Note icon="link-variant" tone={entry.counterpart ? 'info' : 'warning'} text={linkNote} />
      )}
      {hasUpgradeSideEffects(entry.detail) && (
        <Note icon="alert-outline" tone="warning" text={t('upgradeSideEffects')} />
      )}
      {isExpanded && <EntryChanges detail={entry.detail} isVerified={status === 'ok'} />}
    </>
  );
});

function Note({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="detail" color={tone} style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

interface EntryChangesProps {
  detail: AuditDetail;
  isVerified: boolean;
}

function EntryChanges({ detail, isVerified }: EntryChangesProps): ReactElement {
  const { t } = useTranslation('audit');
  const describeChanges = useDescribeAuditChanges('summary');
  return (
    <View style={styles.changes}>
      {!isVerified && <AppText variant="bodyStrong">{t('attemptedChanges')}</AppText>}
      <ChangeGroups groups={describeChanges(detail)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Centres the icon below the row's icon tile, and aligns the text with the title.
  note: {
    flexDirection: 'row',
    gap: 23,
    paddingLeft: 27,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: 10,
  },
  noteText: { flex: 1 },
  changes: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
});
