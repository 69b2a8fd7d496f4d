import { signOut, useStoreDispatch } from '@/store';

export function useSignOut(): () => void {
  const dispatch = useStoreDispatch();
  return () => void dispatch(signOut());
}
