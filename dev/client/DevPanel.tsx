import { useState } from 'react';
import { ScrollView, StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { signInWithToken } from '@/shared/session/signIn';

import { TEST_ACCOUNTS } from '../seed/accounts';
import { codeIn } from '../standIns/api';
import { standIns } from './stack';
import { useMailbox } from './useMailbox';

const SHOWN_MAILS = 10;

export function DevPanel() {
  const { bottom } = useSafeAreaInsets();
  const mails = useMailbox();
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState<string>();
  const lastWithCode = mails.find(codeIn);

  async function signInAs(email: string) {
    setProblem(undefined);
    try {
      await signInWithToken(await standIns('makeSignInToken', { email }));
      setOpen(false);
    } catch (error) {
      setProblem(`Could not sign in as ${email}. ${String(error)}`);
    }
  }

  return (
    <View role="complementary" aria-label="Dev panel" style={[styles.panel, { paddingBottom: bottom }]}>
      <View style={styles.bar}>
        <Text style={styles.badge}>DEV</Text>
        <Text selectable numberOfLines={1} style={[styles.quiet, styles.grow]}>
          {lastWithCode ? (
            <>
              <Text style={styles.strong}>{codeIn(lastWithCode)}</Text> for {lastWithCode.to}
            </>
          ) : (
            'Mailed codes show here'
          )}
        </Text>
        <TouchableOpacity
          role="button"
          aria-expanded={open}
          style={styles.target}
          onPress={() => setOpen(!open)}
        >
          <Text style={styles.strong}>{open ? 'Close' : 'Test accounts'}</Text>
        </TouchableOpacity>
      </View>

      {open && (
        <ScrollView style={styles.drawer} contentContainerStyle={styles.drawerContent}>
          <View style={styles.accounts}>
            {Object.values(TEST_ACCOUNTS).map(({ email, displayName }) => (
              <TouchableOpacity
                key={email}
                role="button"
                aria-label={`Sign in as ${displayName}`}
                style={[styles.target, styles.account]}
                onPress={() => signInAs(email)}
              >
                <Text style={styles.strong}>{displayName}</Text>
              </TouchableOpacity>
            ))}
          </View>
          {problem && (
            <Text role="alert" style={styles.problem}>
              {problem}
            </Text>
          )}
          {mails.slice(0, SHOWN_MAILS).map(({ to, subject, text, receivedAt }) => (
            <Text key={`${receivedAt} ${to}`} selectable style={styles.quiet}>
              <Text style={styles.strong}>{subject}</Text>
              {`\nTo ${to}\n${text.trim()}`}
            </Text>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

// The panel stands outside the app's theme, and should not be mistaken for a part of the app.
const styles = StyleSheet.create({
  panel: { backgroundColor: '#15181E' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 12 },
  badge: { color: '#7EE2B8', fontSize: 11, fontWeight: '800', letterSpacing: 1 },
  grow: { flex: 1 },
  target: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
  drawer: { maxHeight: 260 },
  drawerContent: { gap: 12, paddingHorizontal: 12, paddingBottom: 12 },
  accounts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  account: { borderRadius: 8, backgroundColor: '#2A303B' },
  strong: { color: '#F4F6FA', fontSize: 13, fontWeight: '600' },
  quiet: { color: '#A9B2C2', fontSize: 13 },
  problem: { color: '#FF9AA9', fontSize: 13 },
});
