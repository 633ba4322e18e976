import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { createSightings, normalizeCode, spoolTypeWithCode } from '../../domain/barcode';
import { useServices } from '../../services/ServicesContext';
import { addBarcode } from '../../store/actions/catalog';
import { stepStock, undoMovement } from '../../store/actions/stock';
import { selectItemHistory } from '../../store/selectors/stock';

/** Counts a box of spools in. `added` is this visit's movements, newest first; `unknownCode` waits for the seller. */
export function useBarcodeIntake() {
  const { dispatch, getState } = useStore();
  const { clock } = useServices();
  const [isNewSighting] = useState(createSightings);
  const [added, setAdded] = useState([]);
  const [unknownCode, setUnknownCode] = useState(null);
  // A browser's camera keeps calling its first listener, so what that reads must not be state.
  const isAsking = useRef(false);

  const show = (spoolType, movement) => setAdded((earlier) => [{ id: movement.id, spoolType, movement }, ...earlier]);
  const addOne = (spoolType) => show(spoolType, dispatch(stepStock(spoolType.id, 1)));

  function enter(text) {
    const code = normalizeCode(text);
    const spoolType = spoolTypeWithCode(getState().catalog.spoolTypes, code);
    isAsking.current = !spoolType;
    if (spoolType) addOne(spoolType);
    else setUnknownCode(code);
  }

  return {
    added,
    unknownCode,
    enter,
    sight(text) {
      const code = normalizeCode(text);
      if (code && isNewSighting(code, clock.now()) && !isAsking.current) enter(code);
    },
    stopAsking() {
      isAsking.current = false;
      setUnknownCode(null);
    },
    addToType(spoolType) {
      addOne(dispatch(addBarcode(spoolType, unknownCode)));
    },
    showNewType(spoolType) {
      const [event] = selectItemHistory(getState(), spoolType.id).events;
      if (event) show(spoolType, event.source);
    },
    undo({ id, movement }) {
      dispatch(undoMovement(movement));
      setAdded((earlier) => earlier.filter((each) => each.id !== id));
    },
  };
}
