import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ForeignKeys1799637165304 implements MigrationInterface {
  name = 'ForeignKeys1799637165304';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "special_order"
            ADD "sale_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_cb5c41893b7613d1e4ad5986b36" FOREIGN KEY ("return_id") REFERENCES "return"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_647768b289f19f201a2c9c31d42" FOREIGN KEY ("web_order_id") REFERENCES "web_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_1e79dbe9790afe707259ebee508" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "FK_c746ef7bc7f662595ad98c0a5a6" FOREIGN KEY ("web_order_id") REFERENCES "web_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order"
            ADD CONSTRAINT "FK_8945032bdd7115a0c7bde868a75" FOREIGN KEY ("sale_id") REFERENCES "sale"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "special_order" DROP CONSTRAINT "FK_8945032bdd7115a0c7bde868a75"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "FK_c746ef7bc7f662595ad98c0a5a6"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_1e79dbe9790afe707259ebee508"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_647768b289f19f201a2c9c31d42"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_cb5c41893b7613d1e4ad5986b36"
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order" DROP COLUMN "sale_id"
        `);
  }
}
