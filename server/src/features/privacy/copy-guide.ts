import type { Language } from '@pataca/domain';

/** The first file of a holder's copy. */
export const COPY_GUIDES: Record<Language, { name: string; input: string }> = {
  en: {
    name: 'README.txt',
    input: `This is a copy of what Pataca stores about one child. Keep it somewhere private.

voice/   the voice clips
photos/  the photos
data/    one JSON file for each kind of record

In data/, children.json is the profile and entries.json is the statement. An entry's refId is the id of its transfer or purchase. justifications.json has what the child said about purchases and requests, and names the clips and photos by id.

Amounts are in centavos, and times are in UTC.

Left out: tokens, PINs and codes, mail that is waiting to be sent, and other guardians' failed transfers.
`,
  },
  pt: {
    name: 'LEIA-ME.txt',
    input: `Esta é uma cópia do que o Pataca guarda sobre uma criança. Guarde-a em um lugar reservado.

voice/   os áudios
photos/  as fotos
data/    um arquivo JSON para cada tipo de registro

Em data/, children.json é o perfil e entries.json é o extrato. O refId de uma movimentação é o id da transferência ou da compra. justifications.json traz o que a criança contou sobre compras e pedidos, e indica os áudios e as fotos pelo id.

Os valores estão em centavos, e os horários em UTC.

Ficam de fora: chaves de acesso, PINs e códigos, e-mails que aguardam envio e transferências de outros responsáveis que não foram concluídas.
`,
  },
};
