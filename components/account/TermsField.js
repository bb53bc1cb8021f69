import { useNavigation } from '@react-navigation/native';

import CheckField from '../forms/CheckField.js';
import ButtonRow from '../ui/ButtonRow.js';

export default function TermsField({ form }) {
  const navigation = useNavigation();
  const linkTo = (slug, title) => ({
    title,
    onPress: () => navigation.navigate('Policy', { slug }),
  });
  return (
    <>
      <CheckField form={form} name="acceptsTerms" title="I accept the terms" />
      <ButtonRow buttons={[linkTo('terms', 'Read the terms'), linkTo('privacy', 'Privacy')]} />
    </>
  );
}
