import { useNavigationState } from '@react-navigation/native';

export const useIsTab = () => useNavigationState(({ type }) => type === 'tab');
