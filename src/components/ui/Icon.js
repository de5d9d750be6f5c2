import { memo } from 'react';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../context/ThemeContext';
import { UNSPOKEN } from './Txt';

const GLYPHS = {
  add: 'plus',
  addPlayer: 'account-plus',
  back: 'arrow-left',
  call: 'phone',
  checked: 'checkbox-marked',
  close: 'close',
  courts: 'view-dashboard-outline',
  danger: 'alert-circle',
  delete: 'trash-can-outline',
  done: 'check',
  email: 'email-outline',
  export: 'tray-arrow-up',
  fair: 'scale-balance',
  groups: 'account-group',
  history: 'history',
  import: 'tray-arrow-down',
  info: 'information',
  link: 'link-variant',
  minus: 'minus',
  next: 'chevron-right',
  paste: 'content-paste',
  pause: 'pause',
  play: 'play',
  players: 'account',
  regenerate: 'shuffle-variant',
  reset: 'restore',
  rest: 'seat',
  scores: 'scoreboard-outline',
  search: 'magnify',
  session: 'table-tennis',
  settings: 'cog',
  sort: 'sort',
  stats: 'chart-bar',
  substitute: 'swap-horizontal',
  success: 'check-circle',
  text: 'message-text-outline',
  unchecked: 'checkbox-blank-outline',
  undo: 'undo',
  unlink: 'link-variant-off',
  warning: 'alert',
};

export const Icon = memo(function Icon({ name, tone = 'text', size = 20 }) {
  const { colors } = useTheme();
  // The fixed box keeps the layout still while the font loads.
  const box = { width: size, height: size, lineHeight: size };
  return <MaterialCommunityIcons name={GLYPHS[name]} size={size} color={colors[tone]} style={box} {...UNSPOKEN} />;
});
