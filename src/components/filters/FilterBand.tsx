import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {useActiveSession, useRuntime} from '../../store/contexts';
import {AppText} from '../AppText';
import type {Option} from '../dialogs/OptionSheet';
import {useDialogs} from '../dialogs/useDialogs';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';

/** The pale band under the top bar. Its filters share a line when they fit. */
export function FilterBand({children}: PropsWithChildren): ReactElement {
  return <View style={styles.band}>{children}</View>;
}

interface FilterRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Shares its line with a short filter, and truncates a value that is too long for that. */
  isCompact?: boolean;
  onPress?(): void;
}

export function FilterRow({icon, label, value, isCompact, onPress}: FilterRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow]}>
      <Icon name={icon} size={18} />
      <AppText variant="label" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      {onPress && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

interface SelectFilterProps<Value> {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectFilter<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: SelectFilterProps<Value>): ReactElement {
  const dialogs = useDialogs();
  const selected = options.find(option => option.value === value);

  async function chooseValue() {
    const option = await dialogs.chooseOption({title: label, options, selected});
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <FilterRow icon={icon} label={label} value={selected?.label ?? label} onPress={chooseValue} />
  );
}

/** Sets the active company, which every list follows. It is absent for a user with one company. */
export function CompanyFilter(): ReactElement | null {
  const {t} = useTranslation();
  const {session} = useRuntime();
  const {membership, companyId} = useActiveSession();

  if (membership.companies.length < 2) {
    return null;
  }
  return (
    <SelectFilter<string | null>
      icon="domain"
      label={t('common.company')}
      options={[
        {value: null, label: t('common.allCompanies')},
        ...membership.companies.map(company => ({value: company.id, label: company.legal_name})),
      ]}
      value={companyId ?? null}
      onChange={id => session.switchTo(membership.org_id, id)}
    />
  );
}

export function ArchivedFilter(
  props: Pick<SelectFilterProps<boolean>, 'value' | 'onChange'>,
): ReactElement {
  const {t} = useTranslation();
  const options = [
    {value: false, label: t('common.active')},
    {value: true, label: t('common.archived')},
  ];
  return (
    <SelectFilter {...props} icon="archive-outline" label={t('common.status')} options={options} />
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surfaceTinted,
  },
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderTinted,
  },
  compactRow: {flexBasis: '45%'},
  // With flexGrow in place of the margin, Yoga would measure each filter as a whole line.
  value: {flexShrink: 1, marginRight: 'auto'},
});
