import type { LucideIcon } from 'lucide-react-native';

/** Describes a button that a component renders itself. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}
