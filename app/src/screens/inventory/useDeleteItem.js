import { useStore } from 'react-redux';
import { useAsk } from '../../components/overlay/DialogHost';
import { undoWith, useNotify } from '../../components/overlay/NoticeHost';
import { listOf } from '../../domain/format';
import { itemName, productsUsing } from '../../domain/stock';
import { setDeleted } from '../../store/actions/catalog';

const MOST_NAMED = 8;

/** Deletes a product, spool type or part, with Undo. If products use it, they are named first. */
export function useDeleteItem(onDeleted) {
  const { dispatch, getState } = useStore();
  const ask = useAsk();
  const notify = useNotify();

  return async (item) => {
    const users = productsUsing(getState().catalog, item.id).map(itemName);
    const named =
      users.length > MOST_NAMED ? [...users.slice(0, MOST_NAMED), `${users.length - MOST_NAMED} more`] : users;
    const question = {
      title: `Delete ${itemName(item)}?`,
      text: `It goes into ${listOf(named)}. Its last cost stays there until you choose something else, and past sales do not change.`,
      choices: [{ title: 'Delete it', variant: 'danger' }],
    };
    if (users.length > 0 && !(await ask(question))) return;
    onDeleted();
    dispatch(setDeleted(item, true));
    notify(
      `${itemName(item)} deleted`,
      undoWith(() => dispatch(setDeleted(item, false))),
    );
  };
}
