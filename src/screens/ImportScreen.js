import { useState } from 'react';
import { useRosterActions } from '../hooks/useRosterActions';
import { useRosterFiles } from '../hooks/useRosterFiles';
import { ImportPreview } from './import/ImportPreview';
import { ImportSummary } from './import/ImportSummary';

export function ImportScreen({ navigation, route }) {
  const { importRows } = useRosterActions();
  const { pickFile } = useRosterFiles();
  const [result, setResult] = useState(null);

  function confirm({ ticked, skipped }) {
    const receipt = importRows(ticked);
    if (receipt) setResult({ receipt, skipped });
  }
  const chooseAnother = () => pickFile().then((source) => source && navigation.replace('Import', source));

  if (result) return <ImportSummary {...result} navigation={navigation} />;
  return (
    <ImportPreview
      source={route.params}
      onBack={navigation.goBack}
      onConfirm={confirm}
      onChooseAnother={chooseAnother}
    />
  );
}
