import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFirstStepsQuery} from '../../api/administration';
import {useApiMutation} from '../../api/mutations';
import type {Permission, Schemas} from '../../api/types';
import {
  AppText,
  Card,
  IconButton,
  type IconName,
  ProgressBar,
  SectionTitle,
  useDialogs,
} from '../../components';
import {hasPermission, useHasPermission, useMembership} from '../../hooks/useSession';
import {MenuEntryRows} from '../../navigation/MenuEntryRows';
import {type MenuEntry, useModules} from '../../navigation/types';

type FirstStep = Schemas['FirstStep'];

const stepDefinitions: {step: FirstStep; icon: IconName; permission: Permission}[] = [
  {step: 'company', icon: 'domain', permission: 'companies.manage'},
  {step: 'user', icon: 'account-plus-outline', permission: 'users.manage'},
  {step: 'register', icon: 'cash-register', permission: 'cash.manage'},
  {step: 'product', icon: 'package-variant-closed', permission: 'products.manage'},
  {step: 'price_list', icon: 'tag-multiple-outline', permission: 'products.prices'},
  {step: 'customer', icon: 'account-group-outline', permission: 'customers.manage'},
  {step: 'document', icon: 'camera-outline', permission: 'invoices.create'},
];

export function FirstStepsCard(): ReactElement | null {
  return useHasPermission('companies.manage') ? <Checklist /> : null;
}

function Checklist() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const sendDismissal = useApiMutation('post', '/first-steps/dismiss');
  const firstSteps = useFirstStepsQuery().data;
  const entries = useStepEntries();
  const pendingEntries = entries.filter(({step}) => !firstSteps?.completed.includes(step));

  async function dismissChecklist() {
    const isConfirmed = await dialogs.confirm({
      title: t('admin.firstSteps.dismiss'),
      message: t('admin.firstSteps.dismissEffect'),
      confirmLabel: t('admin.firstSteps.hide'),
    });
    if (isConfirmed) {
      await sendDismissal({});
    }
  }

  if (!firstSteps || firstSteps.is_dismissed || pendingEntries.length === 0) {
    return null;
  }
  const completedCount = entries.length - pendingEntries.length;
  const progress = t('admin.firstSteps.progress', {completedCount, stepCount: entries.length});
  return (
    <Card>
      <SectionTitle
        icon="flag-checkered"
        title={t('admin.firstSteps.title')}
        action={
          <>
            <AppText variant="label" color="textMuted">
              {progress}
            </AppText>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('admin.firstSteps.dismiss')}
              onPress={dismissChecklist}
            />
          </>
        }
      />
      <ProgressBar fraction={completedCount / entries.length} label={progress} color="success" />
      <View>
        <MenuEntryRows entries={pendingEntries} />
      </View>
    </Card>
  );
}

/** Returns the steps that the user may take, each with the screen that its module registers for it. */
function useStepEntries(): (MenuEntry & {step: FirstStep})[] {
  const membership = useMembership();
  const modules = useModules();

  return stepDefinitions.flatMap(({step, icon, permission}) => {
    const screen = modules.map(({firstStepScreens}) => firstStepScreens?.[step]).find(Boolean);
    if (!screen || !hasPermission(membership, permission)) {
      return [];
    }
    return {
      step,
      screen,
      icon,
      titleKey: `admin.firstSteps.steps.${step}` as const,
      isVisible: () => true,
    };
  });
}
