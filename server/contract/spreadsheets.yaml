paths: {}

components:
  schemas:
    SpreadsheetColumnsText:
      type: string
      maxLength: 4000
      description: >-
        A JSON object from field to header, such as `{"phone":"Cell no"}`. It overrides the suggested columns; null
        means that the file lacks the field.
    SpreadsheetHeaders:
      type: array
      description: The file's columns. One without a header has its letter, and a repeated header has it appended.
      items: { type: string }
    SpreadsheetColumns:
      type: object
      description: For each field, the header that was read, or null.
      additionalProperties: { type: string, nullable: true }

    SheetNameText:
      type: string
      maxLength: 100
      description: The sheet of a workbook to read. The default is the one whose header names the most fields.
    SheetNames:
      type: array
      description: The sheets of a workbook that are not empty. CSV has none.
      items: { type: string }
