import { useNavigation } from '@react-navigation/native';

import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Type from '../ui/Type.js';

export default function SignInCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Type kind="heading">Help your neighbors choose</Type>
      <Type tone="muted">
        Sign in to vote, report and save neighborhoods. Browsing never needs an account.
      </Type>
      <Button title="Sign in or sign up" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
