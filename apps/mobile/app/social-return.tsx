import { Redirect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';

/** Where a provider sends the user back. In a browser this is a pop-up, which hands over and closes. */
export default function SocialReturn(): ReactElement | null {
  const [handOver] = useState(() => maybeCompleteAuthSession());
  return handOver.type === 'success' ? null : <Redirect href="/" />;
}
