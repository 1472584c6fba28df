import { router } from 'expo-router';

import type { TextRef } from '../../domain/text/text-ref';

export function openCollection(tag: string): void {
  router.navigate({ pathname: '/collection/[tag]', params: { tag } });
}

export function openMemorization({ kind, id }: TextRef): void {
  router.navigate({ pathname: '/learn/[kind]/[id]', params: { kind, id } });
}
