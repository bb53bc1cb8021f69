import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteAccount, signOut } from '../services/auth.js';
import { releasePushToken } from './alerts/alertSetting.js';
import { unblockEveryone } from './blocks.js';
import { outboxKey } from './outbox/boxOnDisk.js';
import { useNightOrderStore } from './saves.js';

async function forgetUser() {
  useNightOrderStore.setState({ ids: [] });
  await signOut();
}

export async function signOutOfPhone(uid, gateway) {
  await releasePushToken(uid, gateway);
  await forgetUser();
}

export async function deleteEverything(uid, password, gateway) {
  await deleteAccount(password);
  await forgetUser();
  unblockEveryone();
  await Promise.allSettled([AsyncStorage.removeItem(outboxKey(uid)), gateway?.unregister()]);
}
