// The button and menu of what I can do about another collector: the screen's own actions, then Report and Block.
import { useNavigation } from '@react-navigation/native';
import { invalidateTags } from '../api/cache';
import { useBlockCollectorMutation, type CollectorSummary } from '../api/generated';
import { useDisclosure } from '../hooks/useDisclosure';
import { useReportSheet } from '../hooks/useReportSheet';
import { useRequestToast } from '../hooks/useRequestToast';
import { useRequireAccount } from '../hooks/useRequireAccount';
import { useAppDispatch } from '../store/hooks';
import { Avatar } from './Avatar';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuAction } from './MenuSheet';
import { ReportSheet } from './ReportSheet';

export function CollectorMenu({
  collector,
  actions,
}: {
  collector: CollectorSummary;
  actions: (MenuAction | false)[];
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireAccount = useRequireAccount();
  const reportRequest = useRequestToast();
  const [blockCollector] = useBlockCollectorMutation();
  const menu = useDisclosure();
  const confirmation = useDisclosure();
  const report = useReportSheet();
  const name = collector.displayName;

  async function confirmBlock() {
    if (!(await reportRequest(blockCollector({ collectorId: collector.id }), { message: `Blocked ${name}` })))
      return;
    dispatch(invalidateTags(['market', 'comments', 'messages', 'activity', 'trades']));
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={menu.open} />
      <MenuSheet
        {...menu.sheetProps}
        title={name}
        subtitle={`@${collector.handle}`}
        leading={<Avatar collector={collector} />}
        actions={[
          ...actions,
          {
            label: 'Report',
            icon: 'flag-outline',
            onPress: () => report.open({ targetType: 'profile', targetId: collector.id }),
          },
          {
            label: 'Block',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => requireAccount(confirmation.open),
          },
        ]}
      />
      <ReportSheet {...report.sheetProps} />
      <ConfirmSheet
        {...confirmation.sheetProps}
        title={`Block ${name}?`}
        message="They won’t be able to message you, follow you, comment or buy from you, and you won’t see each other. Open orders still complete, and trades are cancelled unless pins have been sent. We don’t tell them."
        confirmLabel="Block collector"
        onConfirm={() => void confirmBlock()}
      />
    </>
  );
}
