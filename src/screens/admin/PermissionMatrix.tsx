import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Permission} from '../../api/types';
import {Button, Card, CheckRow, SectionTitle} from '../../components';
import {type PermissionGroup, permissionGroups} from './permissions';

interface PermissionMatrixProps {
  granted: Permission[];
  onChange(granted: Permission[]): void;
}

export function PermissionMatrix(props: PermissionMatrixProps): ReactElement[] {
  return permissionGroups.map(group => <ModuleCard key={group.module} group={group} {...props} />);
}

function ModuleCard({group, granted, onChange}: PermissionMatrixProps & {group: PermissionGroup}) {
  const {t} = useTranslation();
  const title = t(`permissions.modules.${group.module}`);
  const hasAll = group.permissions.every(permission => granted.includes(permission));
  const toggleLabel = t(hasAll ? 'admin.roles.clearAll' : 'admin.roles.selectAll');

  function setGranted(permissions: Permission[], isGranted: boolean) {
    const others = granted.filter(permission => !permissions.includes(permission));
    onChange(isGranted ? [...others, ...permissions] : others);
  }

  return (
    <Card>
      <View>
        <SectionTitle
          icon={group.icon}
          title={title}
          action={
            group.permissions.length > 1 && (
              <Button
                variant="text"
                label={toggleLabel}
                accessibilityLabel={`${title}: ${toggleLabel}`}
                onPress={() => setGranted(group.permissions, !hasAll)}
              />
            )
          }
        />
        {group.permissions.map(permission => (
          <CheckRow
            key={permission}
            title={t(`permissions.labels.${permission}`)}
            isChecked={granted.includes(permission)}
            onChange={isChecked => setGranted([permission], isChecked)}
          />
        ))}
      </View>
    </Card>
  );
}
