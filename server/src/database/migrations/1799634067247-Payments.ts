import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Payments1799634067247 implements MigrationInterface {
  name = 'Payments1799634067247';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "CHK_1cd0c75b76c6c671819a7d5245"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "order_reference" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "web_order_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "reservation_kind" text
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "reservation_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "refund_due" integer NOT NULL DEFAULT '0'
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "voided_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "voided_by" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "void_approved_by" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD "void_reason" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "sequence_no" BIGSERIAL NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "client_id" uuid NOT NULL DEFAULT gen_random_uuid()
        `);
    await queryRunner.query('ALTER TABLE "payment" ALTER "client_id" DROP DEFAULT');
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "return_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "web_order_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "customer_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "refunded_payment_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "is_online" boolean NOT NULL DEFAULT false
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "card_name" text
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "card_last_four" text
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "reference" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD "message" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_39a0d47c07acf097734168f6aa" ON "sale" ("web_order_id")
            WHERE web_order_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6e16cd12bc42b91414abfcf671" ON "sale" ("shop_id", "id")
            WHERE status = 'open'
                OR refund_due > 0
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a5e4434ed94e46e705ca44adf9" ON "sale" ("customer_id", "created_at")
            WHERE customer_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e256244cc771fe64732958520e" ON "payment" ("return_id")
            WHERE return_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c041be8e34a7ee6313fdb30be" ON "payment" ("web_order_id")
            WHERE web_order_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f14182b25c3053a0a3adfc6bb3" ON "payment" ("customer_id")
            WHERE customer_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ce246d44d8905a692e0dde8ddd" ON "payment" ("refunded_payment_id")
            WHERE refunded_payment_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_eacae38871a47a0ccf0269bd8e" ON "payment" ("shop_id", "till_id")
            WHERE status = 'pending'
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "CHK_ccc47522cdb4884428c9392a7e" CHECK (reservation_kind IN ('webOrder', 'specialOrder'))
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "CHK_fe1d8bcc9c1ee5966aba2dcb5a" CHECK (
                    tender = 'card'
                    OR (
                        status = 'succeeded'
                        AND NOT is_online
                    )
                )
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "CHK_73c2861cfddd108b8a42200877" CHECK (
                    tender IN ('card', 'cash', 'account', 'voucher', 'transfer')
                )
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "UQ_087219ebf2a6b056fc42d16f821" UNIQUE ("shop_id", "client_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "FK_74bab797d45d9cd346b6d86b473" FOREIGN KEY ("voided_by") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "FK_7e1d6db83bb314626f22f95627d" FOREIGN KEY ("void_approved_by") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_24fac7571ffb072ef57841b83c2" FOREIGN KEY ("refunded_payment_id") REFERENCES "payment"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            CREATE TRIGGER settled_immutable BEFORE UPDATE ON payment FOR EACH ROW
            WHEN (OLD.status <> 'pending' AND (
                OLD.sale_id IS NOT NULL OR to_jsonb(OLD) - 'sale_id' <> to_jsonb(NEW) - 'sale_id'
            ))
            EXECUTE FUNCTION reject_modification()
        `);
    await queryRunner.query(`
            CREATE TRIGGER append_only BEFORE DELETE ON payment FOR EACH ROW EXECUTE FUNCTION reject_modification()
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TRIGGER append_only ON payment');
    await queryRunner.query('DROP TRIGGER settled_immutable ON payment');
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_24fac7571ffb072ef57841b83c2"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "FK_7e1d6db83bb314626f22f95627d"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "FK_74bab797d45d9cd346b6d86b473"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "UQ_087219ebf2a6b056fc42d16f821"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "CHK_73c2861cfddd108b8a42200877"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "CHK_fe1d8bcc9c1ee5966aba2dcb5a"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "CHK_ccc47522cdb4884428c9392a7e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_eacae38871a47a0ccf0269bd8e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ce246d44d8905a692e0dde8ddd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f14182b25c3053a0a3adfc6bb3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7c041be8e34a7ee6313fdb30be"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e256244cc771fe64732958520e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a5e4434ed94e46e705ca44adf9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6e16cd12bc42b91414abfcf671"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_39a0d47c07acf097734168f6aa"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "message"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "reference"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "card_last_four"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "card_name"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "is_online"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "refunded_payment_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "customer_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "web_order_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "return_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "client_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP COLUMN "sequence_no"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "void_reason"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "void_approved_by"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "voided_by"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "voided_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "refund_due"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "reservation_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "reservation_kind"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "web_order_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP COLUMN "order_reference"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "CHK_1cd0c75b76c6c671819a7d5245" CHECK (
                    (
                        tender = ANY (
                            ARRAY ['card'::text, 'cash'::text, 'account'::text, 'voucher'::text]
                        )
                    )
                )
        `);
  }
}
