ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";
