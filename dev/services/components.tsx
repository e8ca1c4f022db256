import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Image, StyleSheet, View } from 'react-native';

import type {
  CameraViewProps,
  DateTimePickerProps,
  GradientProps,
  NativeComponents,
} from '../../src/services/components';
import { drawRecipeCard } from '../samples/images';

function Gradient({ colors, style, children }: GradientProps) {
  const background = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  };
  return <View style={[style, background as object]}>{children}</View>;
}

function PickerDialog({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [parts, setParts] = useState({
    date: lightFormat(value, 'yyyy-MM-dd'),
    time: lightFormat(value, 'HH:mm'),
  });
  useEffect(() => dialogRef.current?.showModal(), []);
  return createPortal(
    <dialog ref={dialogRef} onCancel={onCancel}>
      <form
        method="dialog"
        onSubmit={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}>
        <input
          required
          aria-label={`Pick a ${mode}`}
          type={mode}
          min={
            mode === 'date' && minimumDate
              ? lightFormat(minimumDate, 'yyyy-MM-dd')
              : undefined
          }
          value={parts[mode]}
          onChange={event => setParts({ ...parts, [mode]: event.target.value })}
        />{' '}
        <button type="button" onClick={onCancel}>
          Cancel
        </button>{' '}
        <button>OK</button>
      </form>
    </dialog>,
    document.body,
  );
}

function DateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}

function CameraView({ ref, style }: CameraViewProps) {
  const [card] = useState(drawRecipeCard);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => card }));
  return (
    <View style={style}>
      <Image
        aria-hidden
        source={{ uri: card.uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export const components: NativeComponents = {
  Gradient,
  DateTimePicker,
  CameraView,
};
