import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A link that matches no route opens Home. */
export function NotFoundScreen(): ReactElement {
  return <Redirect href="/" />;
}
