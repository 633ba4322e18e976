// What slicers call things, in en, de, fr, es, it, nl, pt, pl, cs, ja and zh. Wordings are separated by "|".
// Matching ignores case, accents, spaces and punctuation, and forgives a misread letter or two.

const wordings = (text) => text.split('|').map((wording) => wording.trim());

/** Labels by the role of the figure beside them. A wording under two roles takes the first. */
export const LABELS = {
  totalTime: wordings(`Total time | Gesamtzeit | Gesamtdauer | Temps total | Durée totale | Tiempo total | Tempo totale
    | Totale tijd | Tempo total | Łączny czas | Celkový čas | 合計時間 | 総時間 | 总时间 | Total print time`),
  normalMode: wordings(`Normal mode | Normaler Modus | Mode normal | Modo normal | Modalità normale | Normale modus
    | Tryb normalny | Normální režim | 通常モード | 正常模式`),
  printTime: wordings(`Printing time | Print time | Estimated print time | Estimated printing time | Druckzeit
    | Erwartete Druckzeit | Geschätzte Druckzeit | Temps d'impression | Temps d'impression estimé | Tiempo de impresión
    | Tiempo estimado de impresión | Tempo di stampa | Tempo di stampa stimato | Geschatte printtijd
    | Tempo de impressão | Tempo estimado de impressão | Szacowany czas druku | Doba tisku | Odhadovaný čas tisku
    | 予測プリント時間 | 打印时间 | 预计打印时间`),
  time: wordings('Time | Estimated time | Zeit | Temps | Durée | Tiempo | Tempo | Tijd | Czas | Čas | 時間 | 时间'),
  modelTime: wordings(`Model printing time | Modelldruckzeit | Druckzeit des Modells | Durée d'impression du modèle
    | Temps d'impression du modèle | Tiempo de impresión del modelo | Tempo di stampa del modello
    | Tempo stampa del modello | Model print tijd | Tempo de impressão do modelo | Czas drukowania modelu
    | Doba tisku modelu | モデル造形時間 | 模型打印时间`),
  // Spanish OrcaSlicer gives the preparation the same words as the heading above it.
  prepareTime: wordings(`Prepare time | Prepare and timelapse time | Vorbereitungszeit | Temps de préparation
    | Tiempo de preparación | Tiempo estimado | Tempo di preparazione | Tempo preparazione | Voorbereidingstijd
    | Tempo de preparação | Tempo de preparo | Czas przygotowania | Doba přípravy | Čas přípravy | 準備時間 | 准备时间`),
  stealthMode: wordings(`Stealth mode | Silent mode | Stealth Modus | Mode silencieux | Modo silencioso
    | Modalità silenziosa | Stille modus | Tryb stealth | Tichý režim | 静音モード | 隐身模式 | 静音模式`),
  firstLayer: wordings(`First layer | Erste Schicht | Première couche | Primera capa | Primo layer | Eerste laag
    | Primeira camada | Pierwsza warstwa | První vrstva | 番目のレイヤー | 第一层`),
  timeLeft: wordings(`Time left | Remaining | Remaining time | Time remaining | Remaining print time | Print time left
    | Elapsed time | Restzeit | Temps restant | Tiempo restante | 剩余时间`),
  plate: wordings(
    'Plate | Plates | Platte | Druckplatte | Plaque | Plateau | Placa | Bandeja | Piatto | Plaat | Płyta | 盘',
  ),

  totalFilament: wordings(`Total filament | Gesamtes Filament | Gesamtfilament | Filament total | Filamento total
    | Totale filamento | Filamento totale | Totaal filament | Całkowita ilość filamentu | Łączna ilość filamentu
    | Celkové množství filamentu | 総フィラメント量 | 总耗材丝 | Filament Wt | Material Wt | Materiale Wt | Filament weight
    | Material weight | Poids du matériau | Peso del material | 耗材重量 | Estimated material`),
  usedFilament: wordings(`Used filament | Filament used | Filamentbedarf | Filament utilisé | Filamento usado
    | Filamento usato | Filamentverbruik | Filamento utilizado | Użyty filament | Použito filamentu | 使用フィラメント
    | 消耗耗材`),
  filament: wordings('Filament | Filamento | 耗材丝 | 耗材'),
  material: wordings('Material | Matériau | Materiale | Materiaal'),
  weight: wordings('Weight | Gewicht | Poids | Peso | Waga | Hmotnost | 重量'),
  modelFilament: wordings(`Model filament | Modell Filament | Filament du modèle | Filament pour le modèle
    | Filamento del modelo | Modelo filamento | Modello filamento | Filamento modello | Filament van het model
    | Modelo de filamento | Modelo do filamento | Filament dla modelu | Filament modelu | モデル用フィラメント | 模型耗材丝`),
  extruder: wordings(`Filament at extruder | Filament in Extruder | Filament de l'extrudeur | Filamento en extrusor
    | Filamento all'estrusore | Filament bij extruder | Filament w ekstruderze | Filament v extruderu`),
  withSpool: wordings(`Including spool | Einschließlich Spule | Bobine incluse | Incluyendo la bobina | Bobina inclusa
    | Inclusief spoel | Incluindo carretel | Wliczając szpulę | Včetně cívky | スプールを含む | 含 | 包括线轴`),

  total: wordings('Total | Gesamt | Totale | Totaal | Całkowity | Łącznie | Celkem | 合計 | 总计'),
  columns: wordings('Filament Model | Filament Modell | Filament Modèle | Filamento Modelo'),
  model: wordings('Model | Modell | Modèle | Modelo | Modello | モデル | 模型'),
  extra: wordings(`Support | Stützen | Supports | Soporte | Soportes | Supporto | Ondersteuning | Suporte | Podpora
    | Podpěry | サポート | 支撑 | Flushed | Purged | Gereinigt | Purgé | Expulsado | Descargado | Spurgo | Gevlakt
    | Corado | Limpo | Płukane | Vypropláchnuto | Čištění | フラッシュ | 冲刷 | Tower | Turm | Tour | Torre | Toren
    | Wieża | Věž | タワー | 擦料塔`),
  wipeTower: wordings('Wipe tower | Prime tower | Reinigungsturm | Tour de nettoyage | Torre de limpieza'),
  changes: wordings(`Filament change times | Filamentwechsel | Filamentwechselzeiten | Temps de changement de filament
    | Tiempos de cambio en el filamento | Tiempos de cambio de filamento | Tempi cambio filamento
    | Filamentwisseltijden | Tempos de troca de filamento | Quantidade de trocas de filamento | Liczba zmian filamentu
    | Časy výměny filamentu | Doby výměny filamentu | フィラメント交換回数 | 换料次数 | Number of tool changes`),
  cost: wordings(`Cost | Total cost | Filament cost | Material cost | Price | Kosten | Gesamtkosten | Preis | Coût
    | Coût total | Prix | Coste | Coste total | Precio | Costo | Costo totale | Totale kosten | Custo | Custo total
    | Koszt | Náklady | コスト | 成本 | 总成本 | 价格`),
  length: wordings('Filament length | Material length | 耗材长度'),
  resin: wordings('Resin | Harz | Résine | Resina | 树脂 | Used material'),
  volume: wordings('Volume | Volumen | 体积'),
  setting: wordings(
    'Spool weight | Net weight | Layer time | Filament settings | Show normal mode | Show stealth mode',
  ),
  heading: wordings(`Total estimation | Time estimation | Material estimation | Slicing result | G-code preview
    | Gesamtschätzung
    | Geschätzte Zeit | Estimation totale | Temps estimé | Estimation de temps | Estimación total | Stima totale
    | Tempo stimato | Totale schatting | Schatting totaal | Geschatte duur | Estimativa total | Estimativa de tempo
    | Szacowany czas | Podsumowanie | Celkový odhad | Odhadovaný čas | Časový odhad | 予想時間 | 予測合計 | 予測時間 | 总预估
    | 时间预估 | Sliced info | Slice-Info | Informations de découpage | Información del laminado | Informazioni slicing
    | Informações fatiadas | Informacje o cięciu | Informace o slicování | スライス情報 | 切片信息`),
  saveToDisk: wordings(`Save to disk | Auf Festplatte speichern | Enregistrer sur le disque | Guardar en disco
    | Salva su disco | Salvar no disco | Zapisz na dysku | Uložit na disk | 保存到磁盘`),
  sendDialog: wordings('Send print job | Send print job to | Druckauftrag senden | 发送打印任务'),
};

/** Units of time, largest first, without accents. `g` is a day in Italian and an hour in Polish. */
export const TIME_UNITS = [
  {
    seconds: 86400,
    letters: ['d', 'j', 'g'],
    words: wordings(
      'day | days | tag | tage | jour | jours | dia | dias | giorno | giorni | dag | dagen | dzien | dni | den | dny | dnu | 日 | 天',
    ),
  },
  {
    seconds: 3600,
    letters: ['h', 'g'],
    words: wordings(`hour | hours | hr | hrs | stunde | stunden | std | heure | heures | hora | horas | ora | ore | uur
      | uren | godzina | godziny | godzin | hod | 時間 | 时间 | 小时 | 小時 | 时`),
  },
  {
    seconds: 60,
    letters: ['m'],
    words: wordings(`min | mins | minute | minutes | minuten | minuto | minutos | minuti | minuut | minuta | minuty
      | minut | 分 | 分钟 | 分鐘`),
  },
  { seconds: 1, letters: ['s'], words: wordings('sec | secs | second | seconds | sekunden | 秒') },
];

export const MATERIALS = /(^|[^a-z])(pla|petg|abs|asa|tpu|pva|hips)([^a-z]|$)/;

/** The browser's engine reads Chinese, so it gives these forms for Japanese and Traditional characters. */
export const SIMPLIFIED = {
  時: '时',
  間: '间',
  計: '计',
  総: '总',
  總: '总',
  測: '测',
  準: '准',
  備: '备',
  換: '换',
  報: '报',
  預: '预',
  絲: '丝',
  鐘: '钟',
};
