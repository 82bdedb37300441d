import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useActiveSession, useRuntime} from '../../store/contexts';
import {formatTaxId} from '../../utils/fiscal';
import {describeError} from '../../utils/i18n';
import {formatRoleName} from '../../utils/roles';
import {AppText} from '../AppText';
import {useOverlay} from '../dialogs/OverlayProvider';
import {MenuRow} from '../lists/MenuRow';

export function MembershipList({onSwitched}: {onSwitched(): void}): ReactElement {
  const {t} = useTranslation();
  const {session} = useRuntime();
  const {showToast} = useOverlay();
  const active = useActiveSession();

  function switchTo(orgId: string, companyId: string | null) {
    session
      .switchTo(orgId, companyId)
      .then(onSwitched, error => showToast(describeError(error), 'danger'));
  }

  return (
    <>
      <AppText role="heading" variant="title" style={styles.title}>
        {t('switcher.title')}
      </AppText>
      {active.account.memberships.map(
        ({org_id: orgId, org_name, role_name, role_key, companies}) => {
          const isActive = orgId === active.membership.org_id;
          return (
            <View key={orgId}>
              <AppText variant="label" color="primary" style={styles.organization}>
                {org_name} · {formatRoleName(role_name, role_key)}
              </AppText>
              {companies.length > 1 && (
                <MenuRow
                  icon="domain"
                  title={t('common.allCompanies')}
                  subtitle={org_name}
                  isSelected={isActive && active.companyId === undefined}
                  onPress={() => switchTo(orgId, null)}
                />
              )}
              {companies.map(company => (
                <MenuRow
                  key={company.id}
                  icon="office-building-outline"
                  title={company.legal_name}
                  subtitle={formatTaxId(company.tax_id)}
                  isSelected={
                    isActive && (active.companyId === company.id || companies.length === 1)
                  }
                  onPress={() => switchTo(orgId, companies.length > 1 ? company.id : null)}
                />
              ))}
            </View>
          );
        },
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
  organization: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceTinted,
  },
});
