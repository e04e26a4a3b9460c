import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Row, ScrollToViewContext, Text, useAnnouncement } from '../ui';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ ref, label, isOptional, hint, errorMessage, counter, children }) {
  useAnnouncement(errorMessage);
  const note = errorMessage ?? hint;
  return (
    <View ref={ref} collapsable={false} style={{ gap: 6 }}>
      {label ? (
        <Text variant="small" weight="semibold">
          {label}
          {isOptional && (
            <Text variant="small" color="muted">
              {' (optional)'}
            </Text>
          )}
        </Text>
      ) : null}
      {children}
      {note || counter ? (
        <Row align="flex-start">
          <Text
            variant="small"
            role={errorMessage ? 'alert' : undefined}
            color={errorMessage ? 'danger' : 'muted'}
            style={{ flex: 1 }}
          >
            {note}
          </Text>
          {counter}
        </Row>
      ) : null}
    </View>
  );
}

/**
 * Connects a control that is not a text input to the form, and scrolls to it when it has the first error.
 * `children` receives `{ value, onChange, hasError }`.
 */
export function Field({ name, children, ...frameProps }) {
  const { field, fieldState } = useController({ name });
  const { ref: registerRef, value, onChange } = field;
  const frameRef = useRef(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(registerRef, () => ({ focus: () => scrollToView?.(frameRef.current) }), [scrollToView]);
  return (
    <FieldFrame ref={frameRef} errorMessage={fieldState.error?.message} {...frameProps}>
      {children({ value, onChange, hasError: fieldState.invalid })}
    </FieldFrame>
  );
}
