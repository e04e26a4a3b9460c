/** A column is `{ header, renderCell, isRightAligned }`. */
export function Table({ label, columns, rows, getRowKey = (row) => row.id }) {
  const getCellClasses = (column) => `px-3 first:pl-5 last:pr-5 ${column.isRightAligned ? 'text-right' : 'text-left'}`;
  return (
    <div className="overflow-x-auto">
      <table aria-label={label} className="w-full min-w-xl text-sm">
        <thead className="border-b border-divider bg-page text-xs tracking-wide whitespace-nowrap text-muted uppercase">
          <tr>
            {columns.map((column) => (
              <th key={column.header} scope="col" className={`py-2.5 font-semibold ${getCellClasses(column)}`}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y divide-divider">
          {rows.map((row) => (
            <tr key={getRowKey(row)} className="relative transition-colors hover:bg-page">
              {columns.map((column) => (
                <td key={column.header} className={`h-14 py-2.5 ${getCellClasses(column)}`}>
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
