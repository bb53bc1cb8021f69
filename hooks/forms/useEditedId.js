import { useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The route's id, or else a new one. The app makes that id, so that saving twice stores one. */
export default function useEditedId() {
  const [newId] = useState(() => randomUUID());
  return useRoute().params?.id ?? newId;
}
