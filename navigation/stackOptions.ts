// Options that every stack shares. Screens draw their own headers.
import type { StackNavigationOptions } from '@react-navigation/stack';

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
