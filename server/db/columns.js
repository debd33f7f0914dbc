// Column builders for migrations. Times are ISO text and flags are 0 or 1 on both databases.

export const required = column => column.notNull();

/** Starts a table whose rows belong to one user and go when the account does. */
export const userTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('userId', 'text', column =>
      column.notNull().references('users.id').onDelete('cascade'),
    );
