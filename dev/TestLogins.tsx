// A strip of the dev server's sample collectors. A tap signs in as one.
import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { COLORS, FONT_FAMILIES, RADIUS, SIZE, SPACE } from '../constants/theme';

interface TestLogin {
  handle: string;
  displayName: string;
  description: string;
}

interface TestLoginsProps {
  apiUrl: string;
  onToken: (token: string) => Promise<void>;
}

export function TestLogins({ apiUrl, onToken }: TestLoginsProps) {
  const [logins, setLogins] = useState<TestLogin[]>([]);

  useEffect(() => {
    fetch(`${apiUrl}/dev/logins`)
      .then((response) => response.json() as Promise<{ items: TestLogin[] }>)
      .then(({ items }) => setLogins(items))
      .catch(() => console.warn(`The dev server at ${apiUrl} is unreachable, so there are no test logins.`));
  }, [apiUrl]);

  async function signInAs(handle: string) {
    const response = await fetch(`${apiUrl}/dev/sessions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ handle }),
    });
    await onToken(((await response.json()) as { token: string }).token);
  }

  if (logins.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Pressable
        role="button"
        aria-label="Hide test logins"
        style={styles.button}
        onPress={() => setLogins([])}
      >
        <Text style={styles.label}>✕ Test logins</Text>
      </Pressable>
      {logins.map(({ handle, displayName, description }) => (
        <Pressable
          key={handle}
          role="button"
          aria-label={`Sign in as ${handle}`}
          accessibilityHint={description}
          style={styles.button}
          onPress={() => void signInAs(handle)}
        >
          <Text style={styles.name}>{displayName.split(' ')[0]}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACE.sm,
    left: SPACE.sm,
    right: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.surface,
  },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACE.sm },
  button: { height: SIZE.touch, justifyContent: 'center', paddingHorizontal: 6 },
  label: { color: COLORS.dark.textSecondary, fontFamily: FONT_FAMILIES.medium, fontSize: 12 },
  name: { color: COLORS.dark.link, fontFamily: FONT_FAMILIES.semibold, fontSize: 14 },
});
