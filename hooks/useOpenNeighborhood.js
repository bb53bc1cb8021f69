import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenNeighborhood() {
  const navigation = useNavigation();
  return useCallback((id) => navigation.push('Neighborhood', { id }), [navigation]);
}
