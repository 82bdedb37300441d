import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactElement} from 'react';

import {type ColorName, colors} from '../constants/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({name, size = 24, color = 'text'}: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
