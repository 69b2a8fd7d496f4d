import { router } from 'expo-router';

export function openSubmission(id: string): void {
  router.push(`/operator/verifications/${id}`);
}

export function openPartner(id: string): void {
  router.push(`/operator/partners/${id}`);
}
