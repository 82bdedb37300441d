import i18next from 'i18next';

import type {Schemas} from '../api/types';
import {strings} from '../constants/strings';

/** Translates the name of a default role, unless its organization has renamed it. */
export function formatRoleName(name: string, key: Schemas['RoleKey'] | undefined): string {
  return key && name === strings.es.admin.defaultRoles[key]
    ? i18next.t(`admin.defaultRoles.${key}`)
    : name;
}
