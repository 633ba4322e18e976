import { useDispatch } from 'react-redux';
import { undoWith, useNotify } from '../../components/overlay/NoticeHost';
import { undoMovement } from '../../store/actions/stock';

/** Dispatches a stock action and confirms it, in the words that `describe(movement)` gives, with Undo. */
export function useLogMovement() {
  const dispatch = useDispatch();
  const notify = useNotify();
  return (action, describe) => {
    const movement = dispatch(action);
    notify(
      describe(movement),
      undoWith(() => dispatch(undoMovement(movement))),
    );
  };
}
