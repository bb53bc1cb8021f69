import { useNavigation } from '@react-navigation/native';

/** Leaves a form for its neighborhood's detail, without stacking a second detail on a first. */
export default function useReturnToDetail() {
  const navigation = useNavigation();
  return ({ neighborhoodId: id }) => {
    const cameFromDetail = navigation.getState().routes.at(-2).name === 'Neighborhood';
    if (cameFromDetail) navigation.popTo('Neighborhood', { id });
    else navigation.replace('Neighborhood', { id });
  };
}
