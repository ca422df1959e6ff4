import pLimit, { type LimitFunction } from 'p-limit';
import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

import { DATABASE_PATIENCE_MS } from '../connect';
import type { Commit, Connection, Database, Repository, Revision } from '../database';
import { isRejection, lostARace } from '../faults';
import type { Model } from '../model';
import type { Query } from '../query';

import { commitSql } from './commit-sql';
import { grouped } from './grouped';
import { PREPARE } from './preparing-client';
import { ReadSql } from './read-sql';
import { sequelizeRepository } from './sequelize-repository';

/** One commit that waits for a row keeps its whole group waiting, so a group soon gives up. */
const GROUP_LOCK_WAIT_MS = 300;

/** No revision keeps other commits off its rows, and of two writes to one row a statement keeps only one. */
function mustGoAlone({ restsOn, writes }: Commit): boolean {
  return restsOn.length === 0 && writes.some(({ kind }) => kind === 'update' || kind === 'save');
}

export class PostgresDatabase implements Database {
  private readonly readers = new Map<string, (values: object) => Promise<unknown>>();
  /** Calls that wait for a row may take only half of the pool, so that they hold up no one else. */
  private readonly withConnectionToSpare: LimitFunction;

  constructor(
    private readonly sequelize: Sequelize,
    connections: number,
  ) {
    this.withConnectionToSpare = pLimit(Math.floor(connections / 2));
  }

  async read<Result>(query: Query<Result>): Promise<Result> {
    const statement = new ReadSql(query.plan);
    let reader = this.readers.get(statement.outline);
    if (!reader) {
      const { outline, sql } = statement;
      this.readers.set(outline, (reader = grouped((group) => this.readGroup(sql, group))));
    }
    return query.decode(await reader(statement.values));
  }

  readonly commit = grouped((group: readonly Commit[]) => this.commitGroup(group));

  holding<Result>(rows: Revision[], work: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.withConnectionToSpare(() =>
      this.sequelize.transaction(async (transaction) => {
        // Always in this order, so that two holders cannot deadlock.
        for (const name of new Set(rows.map(({ table }) => table.name).sort())) {
          const ids = rows.filter(({ table }) => table.name === name).map(({ id }) => id);
          await this.run(
            `SELECT FROM ${name} WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
            [ids],
            transaction,
          );
        }
        return work({
          read: async (query) => {
            const { sql, values } = new ReadSql(query.plan);
            const [result] = await this.select(sql, [values], transaction);
            return query.decode(result);
          },
          commit: async (commit) => {
            commit.beforeSending?.();
            // After a lost race the transaction has failed, and its COMMIT rolls it back.
            return (await this.store([commit], transaction)).has(commit);
          },
        });
      }),
    );
  }

  repository<Row extends object, NewRow extends object>(model: Model<Row, NewRow>): Repository<Row, NewRow> {
    return sequelizeRepository(this.sequelize, model);
  }

  private async readGroup(sql: string, group: readonly object[]): Promise<unknown[]> {
    try {
      return await this.select(sql, group);
    } catch (error) {
      if (group.length === 1 || !isRejection(error)) throw error;
      // One read's bad value must fail no other.
      const alone = group.map((values) => this.select(sql, [values]).catch((own: Error) => [own]));
      return (await Promise.all(alone)).map(([result]) => result);
    }
  }

  private async commitGroup(group: readonly Commit[]): Promise<(boolean | Error)[]> {
    const claimed = new Set<string>();
    const withdrawn = new Map<Commit, Error>();
    const sent = group.filter((commit) => {
      if (group.length > 1 && mustGoAlone(commit)) return false;
      // Two commits on one revision would both find it standing.
      const rows = commit.restsOn.map(({ table, id }) => table.name + id);
      if (rows.some((row) => claimed.has(row))) return false;
      try {
        commit.beforeSending?.();
      } catch (error) {
        withdrawn.set(commit, error as Error);
        return false;
      }
      rows.forEach((row) => claimed.add(row));
      return true;
    });
    const stored = await this.store(sent);
    return group.map((commit) => withdrawn.get(commit) ?? stored.has(commit));
  }

  /** Gives the commits that were stored. */
  private async store(commits: Commit[], transaction?: Transaction): Promise<Set<Commit>> {
    if (commits.length === 0) return new Set();
    try {
      const { sql, bind } = commitSql(commits, transaction ? DATABASE_PATIENCE_MS : GROUP_LOCK_WAIT_MS);
      const [reply] = await this.run<{ lost: number[] }>(sql, bind, transaction);
      return new Set(commits.filter((_commit, call) => reply?.lost.includes(call) === false));
    } catch (error) {
      // When one commit spoils a group's statement all are told that they lost, and each then tries alone.
      if (transaction ? lostARace(error) : isRejection(error)) return new Set();
      throw error;
    }
  }

  private async select(sql: string, group: readonly object[], transaction?: Transaction): Promise<unknown[]> {
    const rows = await this.run<{ result: unknown }>(sql, [JSON.stringify(group)], transaction);
    return rows.map(({ result }) => result);
  }

  private run<Row extends object>(sql: string, bind: unknown[], transaction?: Transaction): Promise<Row[]> {
    return this.sequelize.query<Row>(PREPARE + sql, { bind, transaction, type: QueryTypes.SELECT });
  }
}
