/** Adds the one row that each company has in a settings `table`, with every default. Its id is the company's. */
export async function insertCompanyRow(context, table) {
    const { companyId, now } = context;
    await context.db(table).insert({ companyId, id: companyId, createdAt: now, updatedAt: now });
}
