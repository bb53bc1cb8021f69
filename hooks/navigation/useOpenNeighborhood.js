import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenNeighborhood() {
  const navigation = useNavigation();
  return useCallback(
    (id) => navigation.dispatch(StackActions.push('Neighborhood', { id })),
    [navigation],
  );
}
