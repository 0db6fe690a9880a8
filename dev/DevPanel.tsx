import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { DOWNLOAD_FAULTS, type DownloadFault, type DownloadFaultStore } from './downloads/downloadFaults';

const FAULT_LABELS: Record<DownloadFault, string> = {
  offline: 'Offline',
  mobileData: 'Mobile data',
  slow: 'Slow connection',
  notFound: 'HTTP 404',
  corrupt: 'Corrupt files',
  lowStorage: 'Low storage',
};

/** Switches the preview's download faults. In an automated browser it appears only with `?devPanel` in the URL. */
export function DevPanel({ faultStore }: { faultStore: DownloadFaultStore }): ReactElement | null {
  const faults = useStore(faultStore, (state) => state.faults);
  const [isOpen, setIsOpen] = useState(() => new URLSearchParams(location.search).has('devPanel'));
  if (navigator.webdriver && !isOpen) return null;

  function setFault(fault: DownloadFault, isActive: boolean): void {
    faultStore.setState({ faults: isActive ? [...faults, fault] : faults.filter((other) => other !== fault) });
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label="Download faults"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.handle, faults.length > 0 && styles.activeHandle]}
      >
        <Text style={styles.text}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          {DOWNLOAD_FAULTS.map((fault) => (
            <View key={fault} style={styles.row}>
              <Text style={styles.text}>{FAULT_LABELS[fault]}</Text>
              <Switch
                aria-label={FAULT_LABELS[fault]}
                value={faults.includes(fault)}
                onValueChange={(isActive) => setFault(fault, isActive)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: '40%', right: 0, flexDirection: 'row', alignItems: 'flex-start' },
  handle: {
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#26303A99',
  },
  activeHandle: { backgroundColor: '#9A5B00' },
  panel: { gap: 12, padding: 12, borderBottomLeftRadius: 8, backgroundColor: '#26303A' },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
  text: { color: '#FFFFFF' },
});
