import { useDispatch } from 'react-redux';
import { useNotify } from '../../components/overlay/NoticeHost';
import { isPro } from '../../domain/plan';
import { restorePurchases } from '../../store/actions/purchases';

export const ownedText = (owned) =>
  isPro(owned) ? 'Pro is active' : owned.unlimitedScans ? 'Unlimited scans are active' : null;

/** Restores purchases, says how that went, and resolves to what is owned, or to null. */
export function useRestorePurchases() {
  const dispatch = useDispatch();
  const notify = useNotify();
  return async () => {
    const owned = await dispatch(restorePurchases()).catch(() => null);
    if (!owned) notify('The store could not be reached. Nothing has changed.');
    else notify(ownedText(owned) ? `Restored. ${ownedText(owned)}.` : 'No earlier purchase was found.');
    return owned;
  };
}
