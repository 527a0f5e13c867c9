import { StyleSheet } from 'react-native';

import { ExportButton } from './ExportButton';
import { Row } from '../../components/Stack';
import { exportPayCsv, exportPayStatement } from '../../services/exports.service';

export function PayPeriodExportButtons({ range }) {
  return (
    <Row isWrapping>
      <ExportButton
        label="Share PDF"
        exportFile={exportPayStatement}
        subject={range}
        style={styles.button}
      />
      <ExportButton
        label="Share CSV"
        exportFile={exportPayCsv}
        subject={range}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
