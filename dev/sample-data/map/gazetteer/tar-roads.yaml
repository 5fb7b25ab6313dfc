# A route lists landmarks in order, separated by commas.
- ref: H1-1
  name: Napi Road
  route: >-
    Numbi Gate, H1-1/S7, H1-1/S14, Shitlhave Dam, H1-1/S11, Transport Dam turn-off, H1-1/S65,
    H1-1/H3, Mathekenyane, De Laporte, H1-1/S114, H1-1/H11
- ref: H1-2
  route: >-
    H1-2/H4-1, Sabie causeway, Sand Bridge, Mutlumuvi Bridge, H1-2/H12, Mantimahle, H1-2/S36, Kruger
    Tablets, Silolweni Bridge, H1-2/H10, Tshokwane
- ref: H1-3
  route: Tshokwane, H1-3/S35, Mazithi, H1-3/S33, H1-3/S125, Sweni Bridge, H1-3/H6, H1-3/H7
- ref: H1-4
  route: >-
    H1-3/H7, Satara, H1-4/S90, H1-4/S127, Ngotso South, Nyamarhi, H1-4/S147, Ngotso North, H1-4/S39,
    Olifants Bridge
- ref: H1-5
  route: Olifants Bridge, H1-5/S91, N'wamanzi, H1-5/S46, H1-5/H9
- ref: H1-6
  route: >-
    H1-5/H9, H1-6/S95, H1-6/S47, H1-6/S62, Malopenyana, Klein Nshawu, H1-6/S48, H1-6/H14, Mooiplaas,
    H1-6/S142, Bowker's Kop, H1-6/S144 south, Eendrag, N'wambu, H1-6/S144 north, H1-6/S52 south,
    H1-6/S101, H1-6/S52 north, H1-6/H1-7
- ref: H1-7
  route: >-
    Shingwedzi, H1-6/H1-7, Lamont, H1-7/S56, Nkulumbeni Bridge, H1-7/S57, Babalala, Shisha, Magamba,
    H1-7/H13-1
- ref: H1-8
  route: >-
    H1-7/H13-1, H1-8/S59, H1-8/S60, H1-8/S61, Mashikiri, Mazanje, Nkovakulu, H1-8/S64, H1-8/S63
    south, H1-8/S63, Luvuvhu Bridge
- ref: H1-9
  route: Luvuvhu Bridge, Makuleke camp turn-off, Pafuri Gate
- ref: H3
  route: >-
    Malelane Gate, H3/S110, H3/S114, H3/S120, H3/S118, Renosterpan, Afsaal, Biyamiti Bridge,
    H3/S113, Kwaggaspan, H3/S112, H1-1/H3
- ref: H4-1
  name: Sabie River Road
  route: >-
    H4-1/H10, Lower Sabie, Lubyelubye Bridge, H4-1/S79, H4-1/S21, N'watinwambu Bridge, Nkuhlu,
    Awunagama Bridge, H4-1/H12, Mhlambanyathi Bridge, H1-2/H4-1, H1-1/H11
- ref: H4-2
  name: Gomondwane Road
  route: >-
    Crocodile H4-2 crossing, Crocodile Bridge Gate, H4-2/S25, H4-2/S28, H4-2/S130, H4-2/H5,
    H4-2/S82, H4-2/S130 north, H4-2/S28 north, H4-1/H10
- ref: H6
  name: N'wanetsi Road
  route: H1-3/H6, H6/S37, N'wanetsi picnic site
- ref: H7
  name: Orpen Road
  route: >-
    Orpen Gate, Orpen, H7/S106 west, Makukutswana Bridge, Bobbejaankrans, H7/S106 east, H7/S36,
    H7/S12, H7/S40, H1-3/H7
- ref: H8
  route: N'wamanzi, H8/S92, H8/S44, Olifants
- ref: H9
  name: Phalaborwa Road
  route: >-
    Phalaborwa Gate, H9/S131, H9/H14, Masorini, Erfplaas, H9/S132, H9/S96, Nhlanganini, H9/S69,
    H9/S131 east, H1-5/H9, Letaba
- ref: H10
  route: >-
    H4-1/H10, H10/S29, H10/S29 north, H10/S129, H10/S122, Mnondozi H10 crossing, H10/S128, View
    point, H10/S32, H1-2/H10
- ref: H11
  route: Paul Kruger Gate, H11/S1, H11/S42, N'waswitshaka Bridge, Skukuza, H1-1/H11
- ref: H12
  route: H4-1/H12, H12/S30, H1-2/H12
- ref: H13-1
  route: >-
    H1-7/H13-1, H13-1/S58, Marithenga H13-1 crossing, H13-1/H13-2, H13-1/S98, Punda Maria Gate
- ref: H13-2
  route: H13-1/H13-2, H13-2/S99, Punda Maria
- ref: H14
  route: >-
    H9/H14, H14/S131, Ngwenyeni H14 crossing, H14/S133, Letaba H14 bridge, H14/S141, H14/S136,
    H1-6/H14
- ref: S1
  name: Doispane Road
  route: Phabeni Gate, S1/S3, Nyamundwa, Nyamundwa S1 crossing, S1/S4, S1/S65, H11/S1
- ref: S63
  route: H1-8/S63 south, Pafuri Border Camp, Pafuri border post
- ref: S110
  name: Matjulu Loop
  route: H3/S110, Malelane camp, Berg-en-Dal day visitors, Berg-en-Dal
