import type { Schemas } from '@/api/types';

interface RecordsByTable {
  facilities: Schemas['Facility'];
  groups: Schemas['UnitGroup'];
  units: Schemas['Unit'];
  walks: Schemas['Walk'];
  unitChecks: Schemas['UnitCheck'];
  notes: Schemas['Note'];
  photos: Schemas['Photo'];
  tasks: Schemas['Task'];
  delinquencyActions: Schemas['DelinquencyAction'];
  reportSends: Schemas['ReportSend'];
}

type TableName = keyof RecordsByTable;

export type FakeData = { [Table in TableName]?: RecordsByTable[Table][] } & {
  checklistTemplates?: Schemas['ChecklistTemplate'][];
  reportSetting?: Schemas['ReportSetting'];
};

interface Row {
  table: string;
  record: { id: string };
  version: number;
  isDeleted: boolean;
}

/** The fake API's records. One version counter serves all facilities. */
export class FakeDatabase {
  version = 0;
  /** The version of the latest change to any group or unit. */
  unitsVersion = 0;
  checklistTemplates: Schemas['ChecklistTemplate'][] = [];
  reportSetting: Schemas['ReportSetting'] | null = null;
  onChange = (): void => {};
  private readonly rows = new Map<string, Row>();

  /** Inserts the records, or replaces those with the same id. */
  putRecords({ checklistTemplates, reportSetting, ...tables }: FakeData): void {
    this.version += 1;
    this.checklistTemplates = checklistTemplates ?? this.checklistTemplates;
    this.reportSetting = reportSetting ?? this.reportSetting;
    for (const [table, records = []] of Object.entries(tables)) {
      for (const record of records) this.putRow(table, record, false);
    }
    this.onChange();
  }

  deleteRecord(table: TableName, id: string): void {
    this.version += 1;
    this.putRow(table, { id }, true);
    this.onChange();
  }

  getRecords<Table extends TableName>(table: Table, afterVersion = 0): RecordsByTable[Table][] {
    const rows = this.getRows(table, afterVersion).filter((row) => !row.isDeleted);
    return rows.map((row) => row.record as RecordsByTable[Table]);
  }

  getRecord<Table extends TableName>(table: Table, id: string): RecordsByTable[Table] | undefined {
    const row = this.rows.get(`${table}/${id}`);
    return row?.isDeleted ? undefined : (row?.record as RecordsByTable[Table] | undefined);
  }

  getDeletedIds(table: TableName, afterVersion: number): string[] {
    const rows = this.getRows(table, afterVersion).filter((row) => row.isDeleted);
    return rows.map((row) => row.record.id);
  }

  private getRows(table: TableName, afterVersion: number): Row[] {
    return [...this.rows.values()].filter(
      (row) => row.table === table && row.version > afterVersion,
    );
  }

  private putRow(table: string, record: { id: string }, isDeleted: boolean): void {
    const { walkId, unitId } = record as Schemas['UnitCheck'];
    const key = table === 'unitChecks' ? `${walkId}/${unitId}` : record.id;
    this.rows.set(`${table}/${key}`, { table, record, version: this.version, isDeleted });
    if (table === 'groups' || table === 'units') this.unitsVersion = this.version;
  }
}
